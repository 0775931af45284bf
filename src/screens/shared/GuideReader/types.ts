import type {Guide} from '@/api/types';

/** What a reader sees. A preview has it before the guide has a link. */
export type GuideContent = Pick<
  Guide,
  'title' | 'colour' | 'introduction' | 'authorName' | 'places'
>;
