.top-bar,
.columns {
  padding-inline: max(16px, (100% - 1120px) / 2);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  justify-content: space-between;
  background: var(--surface);
  border-bottom: 1px solid var(--divider);

  a {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 56px;
    color: var(--text);
    text-decoration: none;
    white-space: nowrap;
  }

  nav {
    display: flex;
    column-gap: clamp(8px, 8vw - 16px, 28px);
    overflow-x: auto;
    font-size: clamp(15px, 4vw, 17px);
    font-weight: 600;
  }

  [aria-current="page"] {
    color: var(--primary);
    box-shadow: inset 0 -3px var(--primary);
  }
}

.brand {
  font-size: 20px;
  font-weight: 700;

  img {
    width: 32px;
    margin-right: 4px;
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 32px;
  padding-block: 24px;

  @media (width >= 860px) {
    grid-template-columns: minmax(0, 1fr) 380px;
  }
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;

  &.tight {
    gap: 8px;
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  > p {
    flex: 1 1 auto;
  }
}

.split {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  > :is(span, time, .button) {
    flex: none;
  }
}

.card,
.list {
  background: var(--surface);
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
}

.card {
  padding: 16px;
  scroll-margin: 24px;
}

.list-row {
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;

  & + & {
    border-top: 1px solid var(--divider);
  }

  &:any-link:hover strong {
    color: var(--primary);
    text-decoration: underline;
  }
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 16px;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 24px;
}

dt {
  color: var(--muted);
}

dd {
  grid-column: 2;
}
