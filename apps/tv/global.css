@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  font-size: 20px;
}

button:focus {
  outline: 4px solid rgb(var(--sky));
  outline-offset: 2px;
}
