import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button, SegmentedControl, Stepper, SwitchRow } from '../../../src/components/common';

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('inverts its value when the row is pressed', () => {
    const onValueChange = jest.fn();
    render(<SwitchRow title="Email" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Email', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  it('marks only the selected option as checked', () => {
    const options = [
      { value: 'simultaneous', label: 'All at once' },
      { value: 'sequential', label: 'One by one' },
    ];

    render(
      <SegmentedControl
        label="Send mode"
        options={options}
        value="sequential"
        onChange={jest.fn()}
      />,
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('One by one');
  });
});

describe('Stepper', () => {
  it('clamps a step that would exceed max', () => {
    const onChange = jest.fn();
    render(<Stepper label="Wait" value={590} min={60} max={600} step={30} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Wait' }));

    expect(onChange).toHaveBeenCalledWith(600);
  });

  it('disables Decrease at min', () => {
    render(<Stepper label="Wait" value={60} min={60} max={600} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease Wait' })).toBeDisabled();
  });
});
