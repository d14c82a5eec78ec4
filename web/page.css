@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialCommunityIcons;
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  background: light-dark(#f7f1e8, #17120e);
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

:focus-visible {
  outline-color: light-dark(#7a3e1d, #e5a56b);
}
