// The phone app takes no links. Its web twin serves the browser's Back button.
export const linking = undefined;
