.table {
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  line-height: 1.35;
  width: 100%;
}

.table[aria-busy='true'] tbody {
  opacity: 0.6;
}

.table :is(th, td) {
  padding: 7px 12px;
  text-align: left;
  vertical-align: baseline;
}

.table th {
  color: var(--soft-ink);
  font-size: var(--mantine-font-size-xs);
}

.table td {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.table tbody tr {
  background: var(--key);
  border-top: 1px solid var(--rule);
  position: relative;
}

.table tbody tr:is(:hover, :focus-within) {
  background: var(--cyan-tint);
}

.table td[data-kind='title'] {
  font-weight: 700;
}

.rowButton {
  background: var(--key);
  border: 1px solid var(--edge);
  border-radius: 6px;
  color: inherit;
  cursor: pointer;
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  height: 30px;
  padding: 0 12px;
}

.rowButton:is(:hover, :active) {
  border-color: var(--cyan);
  color: var(--cyan);
}

.rowButton + .rowButton {
  margin-left: 6px;
}

.rowLink {
  font-weight: inherit;
}

.rowLink::after {
  content: '';
  inset: 0;
  position: absolute;
}

@media (min-width: 760px) {
  .table td {
    /* Words stay whole, unless one is longer than this. */
    max-width: 22em;
    overflow-wrap: break-word;
  }

  .table td[data-kind='title'] {
    min-width: 7.5em;
  }

  .table td:is([data-kind='tight'], [data-kind='actions']) {
    white-space: nowrap;
  }

  .table td[data-kind='actions'] {
    padding-block: 2px;
    text-align: right;
    width: 1%;
  }
}

@media (min-width: 760px) and (max-width: 999px) {
  .table {
    font-size: 0.875rem;
  }

  .table :is(th, td) {
    padding-inline: 8px;
  }
}

@media (max-width: 759px) {
  .table thead,
  .table td:empty {
    display: none;
  }

  .table tbody tr {
    display: flex;
    flex-direction: column;
    gap: 2px;
    padding: 10px 12px;
  }

  .table tbody tr:first-child {
    border-top: 0;
  }

  .table td {
    padding: 0;
  }

  .table td[data-kind='title'] {
    order: -1;
  }

  .table td[data-kind='actions'] {
    padding-top: 6px;
  }

  .rowButton {
    min-height: 44px;
  }

  .table td:not([data-kind='title'], [data-kind='actions']) {
    padding-left: 7.5rem;
  }

  .table td:not([data-kind='title'], [data-kind='actions'])::before {
    color: var(--soft-ink);
    content: attr(data-heading);
    font-size: var(--mantine-font-size-xs);
    left: 12px;
    line-height: 1.6;
    position: absolute;
  }
}
