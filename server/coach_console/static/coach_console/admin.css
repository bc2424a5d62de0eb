/* Django's theme variables, set to the brand colours of LOOK.md. */
:root,
html[data-theme='light'],
html[data-theme='dark'] {
  --primary: #0e6b6b;
  --secondary: #0e6b6b;
  --accent: #fff;
  --breadcrumbs-bg: #0a4f4f;
  --button-bg: #0e6b6b;
  --button-hover-bg: #0a4f4f;
  --default-button-bg: #0a4f4f;
  --default-button-hover-bg: #083d3d;
  --object-tools-bg: #0e6b6b;
  --object-tools-hover-bg: #0a4f4f;
  --link-fg: light-dark(#0e6b6b, #66d1c8);
  --link-hover-color: light-dark(#083d3d, #ecf5f3);
  --link-selected-fg: var(--link-fg);
  --attention-fg: light-dark(#855000, #f7cb7a);

  color-scheme: light dark;
}

html[data-theme='light'] {
  color-scheme: light;
}

html[data-theme='dark'] {
  color-scheme: dark;
}

#site-name,
#content h1 {
  font-weight: 600;
}

.login .form-row #id_otp_token {
  box-sizing: border-box;
  width: 100%;
  padding: 8px;
}

.overview {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
  margin-bottom: 24px;
}

.overview a {
  padding: 12px;
  border: 1px solid var(--border-color);
  border-radius: 12px;
}

.overview strong {
  display: block;
  font-size: 1.875rem;
}

.overview a.needs-attention {
  border-color: currentcolor;
  color: var(--attention-fg);
}

.task-form {
  max-width: 40rem;
  line-height: 1.5;
}

.task-form > div {
  margin-top: 18px;
}

.task-form label {
  display: block;
  font-weight: 600;
}

.task-form .helptext {
  margin-bottom: 4px;
  color: var(--body-quiet-color);
}

.task-form input[type='email'],
.task-form input[type='text'] {
  width: min(20rem, 90%);
}

.task-form ul:not(.errorlist) {
  padding-left: 18px;
  margin-left: 0;
}

.task-actions {
  display: flex;
  align-items: center;
  gap: 18px;
}

.task-actions input[type='submit'].default {
  float: none;
}

.task-form > div:has(> input[type='checkbox']) {
  position: relative;
  padding-left: 26px;
}

.task-form input[type='checkbox'] {
  position: absolute;
  top: 4px;
  left: 0;
  margin: 0;
}
