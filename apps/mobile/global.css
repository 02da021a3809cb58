@tailwind base;
@tailwind components;
@tailwind utilities;

/* Quick taps would select a label. One tap would leave a caret, which slows every later frame. */
button,
[role='tab'],
[aria-checked] {
  user-select: none;
}
