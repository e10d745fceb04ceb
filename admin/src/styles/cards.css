.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
}

dialog.card {
  width: min(100% - 32px, 420px);
  margin: auto;
  padding: 20px;
}

dialog::backdrop {
  background: var(--shade);
}

details.card summary {
  margin: -14px;
  padding: 14px;
  border-radius: 16px;
}

details.card[open] summary {
  margin-bottom: 0;
}

.fixture {
  display: grid;
  gap: 6px;
}

.countdown {
  flex: none;
  color: var(--accent-text);
  font-size: 0.8125rem;
}

.badge {
  flex: none;
  padding: 3px 9px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--heading);
  font-size: 0.75rem;
  font-weight: 700;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 14px;
  font-size: 0.875rem;
}

.notice p {
  flex: 1 1 140px;
}

.notice.bad p {
  flex-basis: 100%;
}

.notice,
.badge.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

:is(.notice, .badge).bad {
  background: var(--bad-tint);
  color: var(--bad);
}

.badge.good {
  background: var(--good-tint);
  color: var(--good);
}

.badge.gold {
  background: var(--gold);
  color: var(--night);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 32px 20px;
  color: var(--muted);
  text-align: center;
}

.empty > .icon {
  width: 60px;
  height: 60px;
  padding: 14px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent-text);
  overflow: visible;
}

.skeleton {
  height: 96px;
  background: var(--tint);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s infinite alternate;
  }
}

@keyframes pulse {
  from {
    opacity: 0.2;
  }
}

.message {
  white-space: pre-wrap;
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--gold);
  font-size: 0.9375rem;
}

.history li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
