import type { ListHeadcountUsersParams } from '../../api/generated/lanyard.schemas';

export type HeadcountFilters = Pick<
  ListHeadcountUsersParams,
  'siteId' | 'group' | 'shift' | 'type'
>;

export type HeadcountRoutes = {
  Headcount: { siteId?: string } | undefined;
  HeadcountUsers: { filters: HeadcountFilters };
};
