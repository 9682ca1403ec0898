import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { Button, FormTextField, TextField } from '../../../src/components/common';

describe('TextField', () => {
  it('masks a password', () => {
    render(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a password on request', () => {
    render(<TextField label="Password" isPassword />);

    fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('links its label to the input for TalkBack', () => {
    render(<TextField label="Email" value="maya@example.com" />);

    const label = screen.getByText('Email', { includeHiddenElements: true });

    expect(screen.getByLabelText('Email')).toHaveProp('aria-labelledby', String(label.props.id));
  });

  it('counts a surrogate pair as one character', () => {
    render(<TextField label="Message" value="Help 🆘" characterLimit={300} />);

    expect(screen.getByText('6/300')).toBeOnTheScreen();
  });

  it('announces its error to screen readers', () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

    render(<TextField label="Email" error="Enter an email address." />);

    expect(announceSpy).toHaveBeenLastCalledWith('Enter an email address.', { queue: true });
  });
});

describe('FormTextField', () => {
  function NameForm({ onSubmit }: { onSubmit: (name: string) => void }) {
    const { control, handleSubmit, setError } = useForm({ defaultValues: { name: '' } });

    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit(({ name }) => onSubmit(name))} />
        <Button label="Reject" onPress={() => setError('name', { message: 'Enter a name.' })} />
      </>
    );
  }

  it('passes typed text to the form', async () => {
    const onSubmit = jest.fn();
    render(<NameForm onSubmit={onSubmit} />);

    await userEvent.type(screen.getByLabelText('Name'), 'Dad');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onSubmit).toHaveBeenCalledWith('Dad');
  });

  it('shows the error that the form sets on its field', async () => {
    render(<NameForm onSubmit={jest.fn()} />);

    await userEvent.press(screen.getByRole('button', { name: 'Reject' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});
