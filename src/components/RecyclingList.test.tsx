import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

function NameList({ names }) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

describe('RecyclingList', () => {
  it('accepts a layout event that was measured before the list became shorter', async () => {
    await render(<NameList names={['Ana', 'Ben', 'Zoe']} />);
    const { onLayout } = (await screen.findByText('Zoe')).parent.props;
    await screen.rerender(<NameList names={['Zoe']} />);

    const sendEvent = async () =>
      onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } });

    await act(() => expect(sendEvent()).resolves.toBeUndefined());
  });
});
