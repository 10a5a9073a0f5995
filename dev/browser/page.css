@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: SourceSerif4-Bold;
  src: url('@expo-google-fonts/source-serif-4/700Bold/SourceSerif4_700Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  overscroll-behavior: none;
  background: light-dark(#fcf9f3, #0f0f0f);
}
html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
  user-select: none;
}
::selection {
  background: #b8943c66;
}
/* Phones draw no scroll bars beside the content. */
* {
  scrollbar-width: none;
}
#panel {
  display: none;
}

#panel,
dialog {
  box-sizing: border-box;
  padding: 18px;
  border: 0;
  border-radius: 18px;
  background: light-dark(#fcf9f3, #1b1917);
  color: light-dark(#1f1a19, #f5f1ea);
  font: 13px Inter-Medium;

  h2 {
    margin: 0;
    font: 20px SourceSerif4-Bold;
  }
  form {
    display: grid;
    gap: 8px;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 32px;
  }
  button,
  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    min-height: 44px;
    padding: 0 10px;
    border: 1px solid light-dark(#e6ded1, #35302b);
    border-radius: 12px;
    background: light-dark(#fff, #272421);
    color: inherit;
    font: 13px Inter-Bold;
  }
  button[type='submit'] {
    background: light-dark(#0f0f0f, #e6c675);
    color: light-dark(#fff, #0f0f0f);
  }
}
dialog {
  width: 280px;
}
dialog::backdrop {
  background: #00000080;
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#d9d4cb, #2f2b28);
  }
  /* The transform makes the body hold the app's fixed-position dialogs too. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-170px);
  }
  #app,
  body > div > div {
    border-radius: 30px;
    clip-path: inset(0 round 30px);
  }
  #panel {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 24px);
    width: 316px;
    max-height: 100%;
    overflow: auto;
  }
}
