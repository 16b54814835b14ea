.hero {
  position: relative;
  height: clamp(200px, 33vh, 280px);
  background: linear-gradient(135deg, var(--from), var(--to));
}

.hero .brand {
  padding: 0 16px 0 8px;
  background: var(--card);
  font-size: 1.125rem;
}

.scene {
  position: absolute;
  top: 24px;
  left: 0;
  width: 100%;
}

.invitation {
  position: relative;
  margin-top: -28px;
  border-radius: 28px 28px 0 0;
  background: var(--page);
}

.avatar {
  width: 90px;
  height: 90px;
  margin: -45px auto 12px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 0.16);
}

.sender {
  color: var(--quiet);
  text-align: center;
}

.status {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--hairline);
  text-align: center;
}

.status.good {
  background: var(--limeSoft);
}

.status.warning {
  background: var(--yellowSoft);
}

.status.danger {
  background: var(--dangerSoft);
}

.facts {
  display: grid;
  gap: 12px;
  margin: 16px 0 auto;
  padding: 16px;
  border: 1px solid var(--cardEdge);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 0.04);
}

.status + .facts {
  margin-top: 12px;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.facts svg {
  flex: none;
  width: 42px;
  height: 42px;
  padding: 11px;
  border-radius: 50%;
  background: var(--page);
  fill: var(--quiet);
  overflow: visible;
}

.code {
  white-space: nowrap;
  -webkit-user-select: all;
  user-select: all;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 16px;
  margin: -6px 0 -10px;
}

.stores a {
  color: var(--link);
  font-weight: 600;
  line-height: 44px;
}
