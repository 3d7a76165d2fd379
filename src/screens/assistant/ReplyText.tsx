import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

const LIST_ITEM_PATTERN = /^([•*-]|\d+\.) +(.+)$/;

/** A plain-text reply, whose list items wrap beside their marker. */
export function ReplyText({ text }: { text: string }) {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <Column gap="xs">
      {lines.map((line, index) => {
        const [, marker, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
        return (
          <Row key={index} align="flex-start">
            {marker && <Text style={{ flexShrink: 0 }}>{marker.endsWith('.') ? marker : '•'}</Text>}
            <Text selectable>{itemText ?? line}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
