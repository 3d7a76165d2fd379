import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { VISITS_ATTACHMENT_NAME } from './request-counts';

const SCREEN_MAP_DIRECTORY = path.resolve(__dirname, '../../src/navigation/screens');
const OUTPUT_PATH = path.resolve(__dirname, '../../screenshots/request-counts.tsv');

const getRequestLimit = (route) => (route === 'Home' ? 1 : 2);

/** Reads the screen maps as text, because Node cannot import their screens. */
function listRouteNames() {
  const stackRoutes = readdirSync(SCREEN_MAP_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(path.join(SCREEN_MAP_DIRECTORY, fileName), 'utf8');
    return source.match(/(?<=^ {2})[A-Z]\w+(?=: \{)/gm) ?? [];
  });
  return ['Home', 'Tasks', 'Modules', 'Assistant', ...stackRoutes];
}

/** Writes each route's highest request count, and names the routes over the limit or not visited. */
export default class RequestCountReporter {
  queryNamesByRoute = new Map();

  onTestEnd(_test, { attachments }) {
    const attachment = attachments.find(({ name }) => name === VISITS_ATTACHMENT_NAME);
    for (const { route, queryNames } of JSON.parse(attachment?.body ?? '[]')) {
      if (queryNames.length >= (this.queryNamesByRoute.get(route)?.length ?? 0))
        this.queryNamesByRoute.set(route, queryNames);
    }
  }

  onEnd() {
    const rows = [...this.queryNamesByRoute].sort();
    const formatRow = ([route, names]) => [route, names.length, names.join(' ')].join('\t');
    mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
    writeFileSync(OUTPUT_PATH, `${rows.map(formatRow).join('\n')}\n`);

    const routeNames = listRouteNames();
    const unvisitedRoutes = routeNames.filter((route) => !this.queryNamesByRoute.has(route));
    const excessRows = rows.filter(([route, names]) => names.length > getRequestLimit(route));
    console.log(
      `Request counts of ${routeNames.length - unvisitedRoutes.length} of ${routeNames.length} routes: ${OUTPUT_PATH}`,
    );
    console.log(
      `Over the limit: ${excessRows.map((row) => `\n  ${formatRow(row)}`).join('') || 'none'}`,
    );
    console.log(`Not visited: ${unvisitedRoutes.join(' ') || 'none'}`);
  }
}
