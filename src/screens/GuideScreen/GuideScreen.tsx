import {useQuery} from '@tanstack/react-query';

import {getErrorCode} from '@/api/ApiError';
import {fetchGuide} from '@/api/guides';
import {ErrorState} from '@/components/ErrorState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useMaps} from '@/hooks/useLocalStore';
import {useSessionManager} from '@/hooks/useSession';
import type {ScreenProps} from '@/types/navigation';

import {GuideSkeleton} from './components/GuideSkeleton';
import {EmptyLinkState, RevokedLinkState} from './components/LinkStates';
import {PublishedGuide} from './components/PublishedGuide';

export function GuideScreen({route}: ScreenProps<'Guide'>) {
  const {shareSlug, placeId} = route.params;
  // Without a token, the server does not learn who reads which guide.
  const {publicClient} = useSessionManager();
  const localMap = useMaps().find(map => map.shareSlug === shareSlug);
  const {
    data: guide,
    error,
    refetch,
  } = useQuery({
    queryKey: ['guides', 'detail', shareSlug, placeId],
    queryFn: () => fetchGuide(publicClient, shareSlug),
  });

  if (getErrorCode(error) === 'not_found') {
    return (
      <ScreenFrame>
        <RevokedLinkState />
      </ScreenFrame>
    );
  }
  if (!guide) {
    return (
      <ScreenFrame>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <GuideSkeleton />
        )}
      </ScreenFrame>
    );
  }
  if (guide.places.length === 0) {
    return (
      <ScreenFrame>
        <EmptyLinkState guide={guide} localMapId={localMap?.id} />
      </ScreenFrame>
    );
  }
  return (
    <PublishedGuide
      // Another link can replace the parameters of the open screen.
      key={`${shareSlug}/${placeId}`}
      guide={guide}
      initialPlaceId={placeId}
      ownMapId={localMap?.id}
    />
  );
}
