/** @runs-alone Styles cannot be taken back. */
import { render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Button } from '@/components/ui/Button';
import { PALETTES } from '@/theme/palette';
import { applyPhoneStyles } from '../support/phoneStyles';

applyPhoneStyles();

test.each(['light', 'dark'] as const)('tokens become native styles in %s mode', (scheme) => {
  colorScheme.set(scheme);
  render(<Button look="secondary" label="Call" onPress={jest.fn()} />);

  const { card, outline, ink } = PALETTES[scheme];
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: card,
    borderColor: outline,
    borderRadius: 14,
    minHeight: 48,
  });
  expect(screen.getByText('Call')).toHaveStyle({
    color: ink,
    fontFamily: 'PlusJakartaSans_700Bold',
    fontSize: 15,
    lineHeight: 22,
  });
});
