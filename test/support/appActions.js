// What a person does and sees in the app under Jest. Each call waits for its target.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const CONTROLS = /^(button|link|tab|radio|checkbox|switch|option|menuitem)$/;

/** `name` is a whole label or a RegExp. `nth` picks among several; -1 is the last. */
export const findControl = (name, { role = CONTROLS, nth, ...state } = {}) =>
  waitFor(() => {
    const options = { name, ...state };
    const control =
      nth === undefined
        ? screen.getByRole(role, options)
        : screen.getAllByRole(role, options).at(nth);
    expect(control).toBeDefined();
    return control;
  });

export async function press(name, options) {
  fireEvent.press(await findControl(name, { disabled: false, ...options }));
}

/** A tab's label may go on with its count, as in "Cart, 2". */
export const openTab = name => press(new RegExp(`^${name}(,|$)`), { nth: -1 });

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves to the first visible text that matches. */
export const see = async text => (await screen.findAllByText(text))[0];

export const seeNo = text =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
