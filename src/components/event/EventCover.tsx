import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {EventMap} from '@/api/events';
import {mergeClassNames} from '@/theme/mergeClassNames';

import {CoverArtwork} from './CoverArtwork';

interface Props {
  event: Pick<EventMap, 'id' | 'coverUrl'>;
  /** Sets the size and the corner radius. */
  className?: string;
}

/** Decorative. Shows artwork when the event has no picture or it cannot load. */
export function EventCover({event: {id, coverUrl}, className}: Props) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className={mergeClassNames('h-28 overflow-hidden bg-fill', className)}>
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          source={{uri: coverUrl}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(coverUrl)}
        />
      ) : (
        <CoverArtwork eventId={id} />
      )}
    </View>
  );
}
