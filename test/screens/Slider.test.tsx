import { fireEvent, render, screen } from '@testing-library/react-native';

import Slider from '@/components/ui/Slider';

it.each([
  ['increment', 10, 15],
  ['decrement', 10, 5],
  ['increment', 120, 120],
])('applies a screen reader’s %s to %d, giving %d', (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  render(<Slider label="Cooldown" valueText="" value={value} minimum={5} maximum={120} step={5} onChange={onChange} />);

  fireEvent(screen.getByRole('adjustable', { name: 'Cooldown' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
