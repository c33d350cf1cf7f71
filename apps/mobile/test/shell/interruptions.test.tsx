import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Sheet, Text, TextField, useFormDraft, useZodForm } from '../../src/components';
import { accountStorage } from '../../src/context/session';
import { renderScreen, testSession } from '../render';

describe('a second tap', () => {
  let clock = 0;
  const done: string[] = [];
  beforeEach(() => {
    clock += 10_000;
    done.length = 0;
  });

  function tap(name: string, after: number, pageY = 300): void {
    clock += after;
    const event = { nativeEvent: { pageX: 100, pageY }, timeStamp: clock };
    fireEvent.press(screen.getByRole('button', { name }), event);
  }

  function Controls(): ReactElement {
    return (
      <>
        <Button label="Continue" onPress={() => done.push('continue')} />
        <Button label="Send" onPress={() => done.push('send')} />
        <Button repeatable label="More" onPress={() => done.push('more')} />
      </>
    );
  }

  test('is dropped, also by another control that has come under the thumb', async () => {
    await renderScreen(Controls);
    tap('Continue', 0);
    tap('Continue', 200);
    tap('Send', 299, 330);
    expect(done).toEqual(['continue']);
  });

  test('counts after half a second, or somewhere else', async () => {
    await renderScreen(Controls);
    tap('Continue', 0);
    tap('Continue', 500);
    tap('Send', 50, 331);
    expect(done).toEqual(['continue', 'continue', 'send']);
  });

  test('counts on a control that is meant for quick taps', async () => {
    await renderScreen(Controls);
    for (const after of [0, 100, 100]) tap('More', after);
    expect(done).toEqual(['more', 'more', 'more']);
  });
});

describe("a form's draft", () => {
  const schema = z.object({ title: z.string(), note: z.string(), day: z.string() });
  const drafts = () => accountStorage(testSession('rider').user.id).entries('form-drafts/');

  function open(item: string, saved: Partial<z.infer<typeof schema>> = {}, role?: 'provider') {
    function Editor(): ReactElement {
      const form = useZodForm(schema, { title: '', note: '', day: 'Monday', ...saved });
      const draft = useFormDraft(`note/${item}`, form, {
        alsoKeep: ['day'],
        original: saved.title,
      });
      const [visible, setVisible] = useState(true);
      return (
        <Sheet
          visible={visible}
          title="Edit"
          onDiscard={draft.clear}
          onClose={() => setVisible(false)}
        >
          {(['title', 'note', 'day'] as const).map((name) => (
            <TextField key={name} control={form.control} name={name} label={name} />
          ))}
          <Text>{`Editing ${draft.original}`}</Text>
        </Sheet>
      );
    }
    return renderScreen(Editor, { role });
  }

  const type = (name: string, text: string) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(name), text));
  const shown = (name: string): unknown => screen.getByLabelText(name).props.value;

  test('comes back after a restart, with its day, over what has changed elsewhere', async () => {
    await open('a', { title: 'Old title' });
    await type('note', 'Sit longer');
    screen.unmount();

    await open('a', { title: 'Renamed on the tablet', day: 'Tuesday' });
    await screen.findByText('Your draft is back');
    expect(['title', 'note', 'day'].map(shown)).toEqual([
      'Renamed on the tablet',
      'Sit longer',
      'Monday',
    ]);
    expect(screen.getByText('Editing Old title')).toBeOnTheScreen();
  });

  test('belongs to one item and one account', async () => {
    await open('a');
    await type('note', 'Sit longer');
    screen.unmount();

    await open('b');
    expect(shown('note')).toBe('');
    screen.unmount();
    await open('a', {}, 'provider');
    expect(shown('note')).toBe('');
    expect(await drafts()).toHaveLength(1);
  });

  test('goes when the change is undone or discarded', async () => {
    await open('a');
    await type('note', 'Sit');
    await type('note', '');
    expect(await drafts()).toEqual([]);

    await type('note', 'Sit');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await waitFor(async () => expect(await drafts()).toEqual([]));
  });
});
