@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  font-size: 24px;
}

button:focus {
  outline: 6px solid rgb(var(--sky));
  outline-offset: 4px;
}
