.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  width: 264px;
  overflow-y: auto;
  padding: 16px 12px;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.sidebar-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px 12px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font: 600 1.375rem var(--serif);
}
.brand img {
  border-radius: 10px;
}

.sidebar .menu-button {
  display: none;
}

.menu .eyebrow {
  padding: 16px 12px 4px;
}
.menu form {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.menu-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 38px;
  padding: 0 12px;
  border-radius: 10px;
  color: inherit;
  font-size: 0.9375rem;
  text-align: left;
}
.menu-link i {
  color: var(--primary);
}
.menu-link:hover {
  background: var(--surface-variant);
}
.menu-link[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1080px;
  margin-left: 264px;
  padding: 32px 40px 64px;
}
.page > section:not(.card) > .eyebrow,
.page > section > .section-header {
  margin: 8px 4px;
}

.page-header,
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.page-header {
  row-gap: 12px;
  margin-bottom: 4px;
}
.page-header .muted {
  margin-top: 4px;
}

.page-header .button-row:not(:has(*)) {
  display: none;
}
.back-link {
  display: inline-block;
  padding: 4px 0 8px;
  font-weight: 600;
}

.centered-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  max-width: 420px;
  margin: 0 auto;
  padding: 10vh 16px 32px;
  text-align: center;
}
.centered-page .form {
  width: 100%;
  text-align: left;
}
.centered-page .ornament {
  margin: 4px 0 12px;
  color: var(--primary);
}
.centered-logo {
  border-radius: 22px;
}

@media screen and (max-width: 860px) {
  h1 {
    font-size: 1.625rem;
  }
  .sidebar {
    position: static;
    width: auto;
    padding: 10px 8px;
    border-right: 0;
    border-bottom: 1px solid var(--divider);
  }
  .sidebar-bar {
    padding-bottom: 0;
  }
  .sidebar .menu-button {
    display: inline-flex;
  }
  .menu {
    padding-top: 12px;
  }
  .sidebar-bar:has([aria-expanded='false']) + .menu {
    display: none;
  }
  .menu-link {
    min-height: var(--target-size);
  }
  .page {
    margin: 0;
    padding: 20px 16px 48px;
  }
}

@media print {
  body {
    background: none;
  }
  .sidebar,
  .skip-link,
  .page-header,
  .notice,
  dialog {
    display: none !important;
  }
  .page {
    display: block;
    max-width: none;
    margin: 0;
    padding: 0;
  }
}
