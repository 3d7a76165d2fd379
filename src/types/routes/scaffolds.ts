export type ScaffoldRoutes = {
  ScaffoldList: undefined;
  ScaffoldDetail: { id: string };
};
