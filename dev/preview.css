@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* Phones draw overlay scroll indicators, and fields draw their own focus ring. */
* {
  scrollbar-width: none;
}
input {
  outline: none;
}

/* A covered screen keeps its size, as on a phone. Without a size, FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.frame {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #e5e7eb;
  color: #111827;
  font:
    15px/22px Inter-Regular,
    sans-serif;
}
.frame iframe {
  width: 390px;
  height: min(844px, calc(100vh - 48px));
  border: 10px solid #111827;
  border-radius: 40px;
  background: #166534;
}
.frame aside {
  width: 300px;
}
.frame h1,
.frame strong {
  font-family: Inter-Bold, sans-serif;
  font-weight: normal;
}
.frame a {
  display: grid;
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #fff;
  color: inherit;
  text-decoration: none;
}
.frame a:hover {
  background: #dcfce7;
}

.date-dialog {
  padding: 20px;
  border: 0;
  border-radius: 24px;
  font:
    16px Inter-SemiBold,
    sans-serif;
}
.date-dialog label {
  display: grid;
  gap: 12px;
}
.date-dialog input,
.date-dialog button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.date-dialog input {
  margin-bottom: 12px;
  border: 1px solid;
  border-radius: 12px;
}
