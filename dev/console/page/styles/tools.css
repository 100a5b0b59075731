/* The dashed edge sets the developer tools apart from what a homeowner would see. */
.tools {
  padding: 16px;
  border: 1px dashed var(--border);
  border-radius: var(--card-radius);

  form {
    gap: 8px;
  }

  section {
    padding-top: 16px;
    border-top: 1px solid var(--divider);
  }

  .row > button {
    flex: 1 1 auto;
    padding: 0 8px;
    font-size: 15px;
  }

  .list {
    max-height: 220px;
    overflow-y: auto;
    border-radius: var(--control-radius);
    font-size: 15px;
  }

  .list-row {
    padding: 8px 12px;
  }
}

.mail-text {
  margin-block: 8px;
  white-space: pre-wrap;
}
