@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../../../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root,
.banner {
  color-scheme: light dark;
  --backdrop: light-dark(#f2f2f7, #0b0e11);
  --surface: light-dark(#ffffff, #181a20);
  --fill: light-dark(#f2f2f7, #2b3139);
  --text: light-dark(#1e2329, #eaecef);
  --muted: light-dark(#666666, #b7bdc6);
  --hairline: light-dark(#e5e5ea, #2b3139);
  --primary: light-dark(#000000, #f0b90b);
  --on-primary: light-dark(#ffffff, #000000);
  --accent: #f0b90b;
  --on-accent: #000000;
  --link: light-dark(#2468b8, #7fb4f5);
  --dark-gradient: linear-gradient(135deg, #2b3139, #0b0e11);
  --bezel: light-dark(#0b0e11, #2b3139);
}

.success {
  --tone-text: light-dark(#02774e, #4fd6a0);
  --tone-fill: light-dark(#e4f4ed, #12302a);
}

.warning {
  --tone-text: light-dark(#9a5700, #f5b75f);
  --tone-fill: light-dark(#fff4e6, #352915);
}

.error {
  --tone-text: light-dark(#b9253e, #ff8b9c);
  --tone-fill: light-dark(#fbebed, #3a1c23);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    14px/1.4 Inter,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: 20px;
  letter-spacing: -0.02em;
}

h2,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--link);
  font-weight: 500;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
