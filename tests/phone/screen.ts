type Name = string | RegExp;

const STEP_MS = 250;
const PATIENCE_MS = 12_000;

/** Lets virtual time pass until `look` stops throwing. */
export async function eventually<Result>(look: () => Result, patienceMs = PATIENCE_MS): Promise<Result> {
  for (let waitedMs = 0; ; waitedMs += STEP_MS) {
    try {
      return look();
    } catch (error) {
      if (waitedMs >= patienceMs) throw error;
      await handset.pass(STEP_MS);
    }
  }
}

export const find = (role: string, name: Name) =>
  eventually(() => handset.ui.screen.getByRole(role, { name }));

export const expectText = (words: Name, patienceMs?: number) =>
  eventually(() => handset.ui.screen.getAllByText(words), patienceMs);

export const expectState = (word: string, patienceMs?: number) =>
  eventually(() => expect(handset.ui.screen.getByTestId('lock-state').props.children).toBe(word), patienceMs);

export async function expectEvent(title: string, method: string): Promise<void> {
  const { screen, within } = handset.ui;
  const matches = () =>
    screen
      .getAllByTestId('event')
      .filter((row) => within(row).queryByText(title) && within(row).queryByText(method));
  await eventually(() => expect(matches()).toHaveLength(1));
}

export async function press(name: Name, role = 'button'): Promise<void> {
  handset.ui.fireEvent.press(
    await eventually(() => handset.ui.screen.getByRole(role, { name, disabled: false })),
  );
  await handset.pass(0);
}

export async function type(label: string, text: string): Promise<void> {
  const fields = await eventually(() => handset.ui.screen.getAllByLabelText(label));
  handset.ui.fireEvent.changeText(
    fields.find(({ type: kind }) => String(kind) === 'TextInput')!,
    text,
  );
  await handset.pass(0);
}
