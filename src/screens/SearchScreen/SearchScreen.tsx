import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SearchField} from '@/components/SearchField';
import {useServices} from '@/hooks/useServices';
import type {LinkTarget} from '@/links';
import {FILL_STYLE} from '@/theme/styles';
import type {ScreenProps} from '@/types/navigation';

import {LinkPrompt} from './components/LinkPrompt';
import {ResultList} from './components/ResultList';
import {StartView} from './components/StartView';
import {findExactItem, findWholeWordItem} from './findExactItem';
import {findSquarelyLink} from './findSquarelyLink';
import {useDeviceItems} from './useDeviceItems';
import {useOpenItem} from './useOpenItem';
import {useSearchResults} from './useSearchResults';

export function SearchScreen({navigation, route}: ScreenProps<'Search'>) {
  const {mapCenter, eventId, initialText = '', returnsTo} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {serverUrl} = useServices();
  const openItem = useOpenItem(route.params);
  const deviceItems = useDeviceItems(mapCenter);
  const [fieldText, setFieldText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // A screen that waits for a square has no use for a guide or an invite.
  const findLink = (source: string) =>
    returnsTo ? null : findSquarelyLink(source, serverUrl);
  const text = fieldText.trim();
  const link = findLink(text);
  const results = useSearchResults({
    text,
    mapCenter,
    isSubmitted,
    deviceItems,
    link,
    eventId,
  });

  function openLink(target: LinkTarget | null) {
    if (target?.kind === 'map') {
      navigation.navigate('Guide', {
        shareSlug: target.shareSlug,
        placeId: target.placeId,
      });
    } else if (target?.kind === 'invite') {
      navigation.navigate('JoinMap', {token: target.token});
    }
  }

  function changeText(nextText: string) {
    setFieldText(nextText);
    setIsSubmitted(false);
    // A link that is being typed parses long before it is complete.
    const isPasted = nextText.length > fieldText.length + 1;
    if (isPasted && !link) {
      openLink(findLink(nextText));
    }
  }

  /** Opens an exact result at once. Anything less waits for the server's results. */
  const resolveSubmission = useEffectEvent(() => {
    const items = results.sections.flatMap(section => section.items);
    const exactItem = findExactItem(items, text);
    if (!exactItem && results.isLoading) {
      return;
    }
    setIsSubmitted(false);
    const item = exactItem ?? findWholeWordItem(items, text);
    if (link && link.kind !== 'square') {
      openLink(link);
    } else if (item) {
      openItem(item);
    }
  });

  useEffect(() => {
    if (isSubmitted) {
      resolveSubmission();
    }
  }, [isSubmitted, results.isLoading]);

  useEffect(
    () => navigation.addListener('blur', Keyboard.dismiss),
    [navigation],
  );

  function renderContent() {
    if (text === '') {
      return (
        <StartView
          deviceItems={deviceItems}
          mapCenter={mapCenter}
          onOpen={openItem}
          onPickSquare={
            returnsTo
              ? undefined
              : () => navigation.navigate('DrillPicker', {mapCenter})
          }
        />
      );
    }
    if (link && link.kind !== 'square') {
      return <LinkPrompt kind={link.kind} onOpen={() => openLink(link)} />;
    }
    return (
      <ResultList
        text={text}
        results={results}
        mapCenter={mapCenter}
        onOpen={openItem}
      />
    );
  }

  return (
    <View className="flex-1 bg-surface">
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <View className="px-4 py-2" style={{marginTop: insets.top}}>
          <SearchField
            autoFocus
            label={t('home.searchPlaceholder')}
            value={fieldText}
            onChangeText={changeText}
            onSubmit={() => setIsSubmitted(true)}
            onBack={navigation.goBack}
          />
        </View>
        <View className="flex-1">{renderContent()}</View>
      </KeyboardAvoidingView>
    </View>
  );
}
