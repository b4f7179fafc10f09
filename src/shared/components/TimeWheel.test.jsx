import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { TimeWheel } from './TimeWheel';

describe('TimeWheel', () => {
  it.each([
    [24, 'hour', '23:05', '00:05'],
    [24, 'minute', '07:08', '07:09'],
    [12, 'hour', '23:05', '12:05'],
    [12, 'AM or PM', '00:30', '12:30'],
  ])('on a %i-hour clock steps the %s of %s to %s', (hourCount, column, value, expectedValue) => {
    getCalendars.mockReturnValue([{ uses24hourClock: hourCount === 24 }]);
    const onChange = jest.fn();
    render(<TimeWheel label="Time" value={value} onChange={onChange} />);

    fireEvent(screen.getByLabelText(`Time, ${column}`), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});
