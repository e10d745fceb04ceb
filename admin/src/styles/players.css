.players {
  container-type: inline-size;
  padding: 0;
}

.players > .row {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 12px 14px;
  border-bottom: 1px solid var(--border);
  border-radius: 15px 15px 0 0;
  background: var(--card);
}

.players li {
  padding: 4px 14px;
}

.players li + li {
  border-top: 1px solid var(--border);
}

.players li.offer {
  padding-block: 12px;
}

.caption {
  display: grid;
  flex: 1;
  padding: 2px 0;
  line-height: 1.3;
}

.caption b {
  font-size: 0.9375rem;
  font-weight: 600;
}

input.points {
  flex: 0 0 5rem;
  text-align: right;
}

.players .cells {
  display: grid;
  grid-template-columns: 1fr 1fr 5.5rem;
  align-items: center;
  gap: 0 6px;
  padding: 2px 8px 10px;
}

.cells :is(input, select) {
  padding-inline: 6px;
  border-color: var(--border);
  border-radius: 10px;
}

.cells select {
  padding-inline: 2px 0;
}

.cells .name {
  grid-area: 1 / 1 / 2 / -2;
}

.cells .name input {
  font-weight: 600;
}

.cells .name input:not(:focus, :hover, :placeholder-shown) {
  border-color: transparent;
  background: none;
}

.cells.withdrawn .name input {
  color: var(--muted);
  text-decoration: line-through;
}

.cells .end {
  display: flex;
  grid-area: 1 / -2;
  justify-self: center;
}

.cells > p {
  grid-column: 1 / -1;
  padding: 4px 6px 0;
}

.unit {
  position: relative;
}

.unit::after {
  content: attr(data-unit);
  position: absolute;
  top: 50%;
  right: 5px;
  translate: 0 -50%;
  color: var(--muted);
  font-size: 0.6875rem;
  pointer-events: none;
}

@container (min-width: 540px) {
  .players .cells {
    grid-template-columns: 1fr 5rem 4.25rem 5rem 5.5rem;
    padding-block: 4px;
  }

  .cells .name {
    grid-area: auto;
  }
}

.eleven {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
}

.eleven > div {
  display: grid;
  grid-template-columns: 3rem 1fr;
  align-items: baseline;
}

.eleven dt {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
}

.eleven dd {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.eleven dd > span {
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--tint);
}

.eleven dd > .absent {
  background: var(--bad-tint);
  color: var(--bad);
  text-decoration: line-through;
}

.eleven .badge {
  padding: 0 5px;
}
