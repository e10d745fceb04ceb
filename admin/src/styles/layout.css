.page,
.masthead > div {
  max-width: 1200px;
  margin: 0 auto;
}

.page {
  padding: 12px 16px 16px;
  outline: none;
}

.stack,
.columns,
.pair {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.row,
.page-heading {
  display: flex;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.wrap {
  flex-wrap: wrap;
  gap: 6px;
}

.even {
  flex-wrap: wrap;
}

.row.even > *,
.page-heading h1,
.grow {
  flex: 1 1 auto;
}

.page-heading {
  min-height: 44px;
}

.page-heading .icon-button {
  margin: 0 -8px 0 -14px;
}

.masthead {
  background: linear-gradient(110deg, var(--plum), var(--night));
  border-bottom: 1px solid var(--plum);
  color: var(--on-plum);
}

.masthead > div {
  display: grid;
  grid-template: 'mark out' 'pages pages' / 1fr auto;
  padding: 4px 16px 0;
}

.masthead :focus-visible {
  outline-color: var(--bright-gold);
  outline-offset: -2px;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 800;
}

.wordmark span,
.tagline {
  color: var(--bright-gold);
  font-weight: 600;
}

.masthead nav {
  display: flex;
  grid-area: pages;
}

.masthead :is(a, button) {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: var(--muted-on-plum);
  font-size: 0.9375rem;
  font-weight: 600;
}

.masthead a {
  flex: 1;
  border-bottom: 3px solid transparent;
}

.masthead a[aria-current='page'] {
  border-color: var(--gold);
  color: var(--on-plum);
}

.gate {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(var(--plum), var(--night));
}

.gate h1 {
  margin-top: 8px;
  color: var(--on-plum);
  font-size: 2rem;
}

.gate .card {
  width: min(100%, 400px);
  margin-top: 20px;
  padding: 20px;
  border-radius: 18px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 0 -16px -16px;
  padding: 10px 16px 12px;
  border-top: 1px solid var(--border);
  background: var(--page);
}

.action-bar > * {
  flex: 1 1 100%;
}

.action-bar > p {
  font-size: 0.875rem;
  font-weight: 600;
}

.action-bar > .row > .primary {
  flex: 1;
}

.toast {
  position: fixed;
  inset: 4px 8px auto;
  z-index: 3;
  max-width: 420px;
  margin: auto;
  text-align: center;
  pointer-events: none;
}

.toast p {
  padding: 10px 18px;
  border: 1px solid var(--good);
  border-radius: 14px;
  background: var(--good-tint);
  box-shadow: 0 4px 16px var(--shade);
  color: var(--good);
  font-weight: 700;
}

/* With the keyboard open there is no room to spare. */
@media (max-height: 480px) {
  .action-bar {
    position: static;
  }
}

@media (min-width: 760px) {
  .page {
    padding-top: 24px;
  }

  .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
  }

  .masthead > div {
    grid-template: 'mark pages out' 60px / auto 1fr auto;
    gap: 32px;
    padding-top: 0;
  }

  .masthead a {
    flex: none;
    padding: 0 20px;
  }

  .toast {
    top: 72px;
  }

  .action-bar > p {
    flex: 1;
  }

  .action-bar > .row {
    flex: 0 0 360px;
    margin-left: auto;
  }
}
