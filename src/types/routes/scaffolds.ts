export type ScaffoldRoutes = {
  ScaffoldList: undefined;
  ScaffoldDetail: { id: string };
  ScaffoldForm: undefined;
  ScaffoldEdit: { id: string };
  ScaffoldInspection: { id: string; tag: string };
  ScaffoldLabel: { id: string; tag: string; location: string };
};
