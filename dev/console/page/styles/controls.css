button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button:enabled,
summary {
  cursor: pointer;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 10px 12px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  font-weight: 500;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--muted);
}

.field,
.field label {
  display: grid;
  align-content: start;
  gap: 4px;
  font-weight: 600;
}

/* Covers its label, which draws the control. */
.overlay-input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}

.button,
.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 16px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    border-color: var(--primary);
  }

  &:active {
    opacity: 0.7;
  }
}

.button:disabled {
  opacity: 0.6;
}

.button.primary,
.chip[aria-pressed="true"] {
  background: var(--primary);
  border-color: var(--primary);
  color: var(--on-fill);
}

.button.danger {
  color: var(--danger);
}

.chip {
  font-size: 15px;
}

.samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(96px, 22%), 1fr));
  align-items: start;
  gap: 8px;

  button {
    padding: 0;
    background: none;
    border: 0;
    font-size: 13px;
  }

  button:is(:hover, :disabled) img {
    opacity: 0.7;
  }

  img {
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: var(--control-radius);
  }
}

.removable {
  position: relative;

  button {
    position: absolute;
    top: 4px;
    right: 4px;
    width: 44px;
    height: 44px;
    background: var(--surface);
    border: 1px solid var(--divider);
    border-radius: 50%;
    font-size: 26px;
  }
}

.star-picker {
  display: flex;

  label {
    position: relative;
    width: 48px;
    color: var(--warning);
    font-size: 36px;
  }

  label::before {
    content: "☆";
  }

  label:has(:checked, ~ label :checked)::before {
    content: "★";
  }
}

.composer [type="text"] {
  flex: 1 1 240px;
}
