@font-face {
  font-family: Inter-Light;
  src: url('../../assets/fonts/Inter-Light.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/* Phones draw neither persistent scroll bars nor a focus ring inside a field. */
#root * {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
}

/* Phones keep `thumbColor` while a switch is on; react-native-web turns it teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Phones keep a covered screen laid out. The web navigators hide it in a way that discards its layout. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* An inactive tab ignores the pointer. Inheriting that would restyle all of it on every switch. */
#root div[style*='display: none'] > * {
  pointer-events: auto !important;
}
