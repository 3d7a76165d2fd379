import { prefetchJhas } from '../../api/jhas';
import { JhaDetailScreen } from '../../screens/jhas/JhaDetailScreen';
import { JhaEditScreen } from '../../screens/jhas/JhaEditScreen';
import { JhaFormScreen } from '../../screens/jhas/JhaFormScreen';
import { JhaListScreen } from '../../screens/jhas/JhaListScreen';
import type { JhaRoutes } from '../../types/routes/jhas';
import type { ScreenMap } from '../screen-map';

const writerAccess = { moduleId: 'jhas', permissions: ['jhas.write'] } as const;

export const jhaScreens: ScreenMap<JhaRoutes> = {
  JhaList: { component: JhaListScreen, titleKey: 'modules.jhas', prefetch: prefetchJhas },
  JhaDetail: { component: JhaDetailScreen, titleKey: 'modules.jhas', access: { moduleId: 'jhas' } },
  JhaForm: { component: JhaFormScreen, titleKey: 'jhas.create', access: writerAccess },
  JhaEdit: { component: JhaEditScreen, titleKey: 'jhas.edit', access: writerAccess },
};
