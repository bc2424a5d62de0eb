import {
  listGuides,
  listLessons,
  listTips,
  type GuideCatalog,
  type LessonCatalog,
  type TipCatalog,
} from '../api/generated';
import type { ContentSource } from '../sync/createContentCache';

export const LESSONS_SOURCE: ContentSource<LessonCatalog> = {
  name: 'lessons',
  fetchContent: listLessons,
};
export const GUIDES_SOURCE: ContentSource<GuideCatalog> = {
  name: 'guides',
  fetchContent: listGuides,
};
export const TIPS_SOURCE: ContentSource<TipCatalog> = { name: 'tips', fetchContent: listTips };
