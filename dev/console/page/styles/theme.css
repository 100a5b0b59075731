/* The values of LOOK.md. */

@font-face {
  font-family: Barlow;
  font-weight: 500;
  src: url("@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf");
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url("@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf");
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  src: url("@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf");
}

:root {
  color-scheme: light dark;
  --canvas: light-dark(#f3f4f6, #0e1218);
  --surface: light-dark(#ffffff, #1a202a);
  --text: light-dark(#111827, #f3f5f8);
  --muted: light-dark(#434b59, #b7c0cd);
  --border: light-dark(#6b7280, #7c8798);
  --divider: light-dark(#e2e5ea, #2a3240);
  --primary: light-dark(#0b45a8, #8dbbff);
  --success: light-dark(#0b5a2e, #6fd99a);
  --warning: light-dark(#713f00, #ffc65c);
  --danger: light-dark(#9b1414, #ff9f97);
  --on-fill: light-dark(#ffffff, #0e1218);
  --control-radius: 10px;
  --card-radius: 14px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    500 17px/1.35 Barlow,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 26px;
}

h2 {
  font-size: 20px;
  font-weight: 600;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

a {
  color: var(--primary);
}

img {
  display: block;
}

:focus-visible,
label:has(.overlay-input:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 15px;
  font-weight: 500;
}

.amount {
  font-size: 32px;
  font-weight: 700;
}

.info {
  --tone: var(--primary);
}

.success {
  --tone: var(--success);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.neutral {
  --tone: var(--muted);
}
