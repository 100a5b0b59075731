.badge,
.notice {
  background: color-mix(in srgb, var(--tone) 11%, var(--surface));
  color: var(--tone);
}

.badge {
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 15px;
  font-weight: 600;
}

.notice {
  padding: 12px 16px;
  border-radius: var(--control-radius);
  font-weight: 500;
}

.counter {
  min-width: 20px;
  padding: 1px 6px;
  background: var(--primary);
  border-radius: 10px;
  color: var(--on-fill);
  font-size: 13px;
  text-align: center;
}

.skeleton {
  height: 96px;
  background: var(--divider);
  border-radius: var(--card-radius);
}

.total {
  padding-top: 8px;
  border-top: 1px solid var(--divider);
  font-weight: 600;
}

.stars {
  color: var(--warning);
  font-size: 20px;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr));
  gap: 8px;

  &:empty {
    display: none;
  }
}

.photo {
  aspect-ratio: 4 / 3;
  overflow: hidden;
  background: var(--divider);
  border-radius: var(--control-radius);

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.cover,
.logo {
  border-radius: var(--control-radius);
  object-fit: cover;
}

.cover {
  width: 100%;
  aspect-ratio: 5 / 2;
}

.logo {
  width: 56px;
  height: 56px;
  margin-right: 4px;
}

/* The reversed direction keeps the scroll position at the latest message. */
.message-scroller {
  display: flex;
  flex-direction: column-reverse;
  max-height: 55vh;
  overflow-y: auto;
}

.event-line {
  text-align: center;
}

.bubble {
  align-self: start;
  max-width: 80%;
  padding: 8px 12px;
  background: var(--canvas);
  border-radius: var(--card-radius);
  white-space: pre-wrap;

  &.own {
    align-self: end;
    background: var(--primary);
    color: var(--on-fill);
  }

  .photo {
    width: 240px;
    max-width: 100%;
    margin-block: 4px;
  }

  small {
    font-size: 13px;
  }
}
