/** `Screen` draws the header, and each screen scrolls inside a card that fills the window. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
