import { act, render, screen, userEvent } from '@testing-library/react-native';
import { showToast, ToastHost } from './Toast';

describe('a toast', () => {
  it('takes a tap and closes', async () => {
    await render(<ToastHost />);
    await act(async () => showToast('Saved'));

    await userEvent.press(screen.getByText('Saved'));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
