/** A TV's own focus engine moves between the buttons. */
export function useRemote(): void {}
