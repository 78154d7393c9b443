:root {
  --navy: #0e1a2b;
  --yellow: #ffc629;
  --secondary-text: #566477;
  --danger: #be2b23;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #f3f5f8;
  color: var(--navy);
  font:
    15px/21px Inter,
    -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  max-width: 520px;
  margin: 0 auto;
  padding: 12px;
}

header {
  padding: 16px;
  border-radius: 20px;
  background: var(--navy);
  color: #aab7c9;
}

h1 {
  margin-top: 4px;
  color: #fff;
  font-size: 28px;
  line-height: 34px;
  font-weight: 600;
  letter-spacing: -0.5px;
}

h2 {
  margin: 4px 4px -4px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

label,
small,
footer {
  color: var(--secondary-text);
  font-size: 13px;
  line-height: 18px;
}

footer,
.centred {
  text-align: center;
}

strong,
dd {
  font-weight: 600;
}

.icao {
  margin-left: 4px;
  padding: 1px 5px;
  border: 1px solid;
  border-radius: 4px;
  color: var(--yellow);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1px;
  white-space: nowrap;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  gap: 12px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 10px;
  border: 1px solid #8492a6;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  font-size: 16px;
}

/* The browser's own arrow touches the border, and the page's policy allows no image. */
select {
  appearance: none;
  background: #fff right 14px center / 12px 6px no-repeat;
  background-image: conic-gradient(from -45deg at bottom, currentColor 90deg, transparent 0);
}

textarea {
  resize: vertical;
}

:focus-visible {
  outline: 2px solid #0b5fd0;
  outline-offset: 1px;
}

[aria-invalid='true'] {
  border-color: var(--danger);
}

.errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
  list-style: none;
}

.errorlist + small {
  display: none;
}

.code {
  font-size: 28px;
  font-weight: 600;
  letter-spacing: 8px;
  text-align: center;
}

.button {
  padding: 15px 8px;
  border: 0;
  border-radius: 14px;
  background: var(--yellow);
  color: var(--navy);
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.6;
}

.button.secondary {
  background: #fff;
}

.banner {
  padding: 12px 14px;
  border-radius: 14px;
  background: #e9edf2;
  color: var(--secondary-text);
  font-size: 13px;
}

.banner strong {
  display: block;
  font-size: 15px;
}

.banner a {
  display: block;
  padding: 12px 0;
  color: inherit;
  font-size: 15px;
}

.banner a:last-child {
  margin-bottom: -10px;
}

.banner.success {
  background: #e1f4ea;
  color: #0b7545;
}

.banner.warning {
  background: #fff1d2;
  color: #8f5400;
}

.button.danger,
.banner.danger {
  background: #fde8e6;
  color: var(--danger);
}

dl div {
  display: grid;
  grid-template-columns: 92px 1fr;
}

dd {
  text-wrap: balance;
}

dt {
  color: var(--secondary-text);
}
