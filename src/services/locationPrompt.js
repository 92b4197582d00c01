/** Only Android's twin has work to do: iOS and browsers ask once by themselves. */
export const avoidSecondPrompt = async () => {};
