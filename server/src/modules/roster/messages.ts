import { formatDayAndMonth } from '../../time/date-text.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { RosterCell } from './schemas.ts';

function describeCell({ date, shift }: RosterCell) {
  const en = formatDayAndMonth(date, 'en');
  const es = formatDayAndMonth(date, 'es');
  if (shift === null) {
    return { en: `You are no longer on the roster for ${en}.`, es: `Ya no tienes turno el ${es}.` };
  }
  if (shift === 'off') return { en: `You are off on ${en}.`, es: `Descansas el ${es}.` };
  return { en: `You are on shift ${shift} on ${en}.`, es: `Tienes el turno ${shift} el ${es}.` };
}

function describeRange(dayCount: number, from: string, to: string) {
  return {
    en: `${dayCount} days changed between ${formatDayAndMonth(from, 'en')} and ${formatDayAndMonth(to, 'en')}.`,
    es: `Cambiaron ${dayCount} días entre el ${formatDayAndMonth(from, 'es')} y el ${formatDayAndMonth(to, 'es')}.`,
  };
}

/** `cells` are the changed cells of one user, in date order. */
export function createRosterChangedText(cells: [RosterCell, ...RosterCell[]]): NotificationText {
  const [firstCell, ...laterCells] = cells;
  const lastCell = laterCells.at(-1);
  const body = lastCell
    ? describeRange(cells.length, firstCell.date, lastCell.date)
    : describeCell(firstCell);
  return {
    en: { title: 'Your shifts changed', body: body.en },
    es: { title: 'Tus turnos han cambiado', body: body.es },
  };
}
