#notification-tray {
  position: fixed;
  right: 8px;
  bottom: 140px;
  width: min(340px, 100vw - 16px);
  max-height: 30vh;
  overflow-y: auto;
  border-radius: 14px;
  background: #303034;
  color: #f2f2f2;
  font: 13px/18px system-ui;
  box-shadow: 0 8px 24px #0008;
}

#notification-tray header,
#notification-tray li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 0 14px;
}

#notification-tray ul {
  margin: 0;
  padding: 0;
}

#notification-tray li {
  border-top: 1px solid #fff2;
}

#notification-tray button {
  padding: 10px 0;
  border: 0;
  background: none;
  color: #b8ccff;
  font: inherit;
  cursor: pointer;
}

#notification-tray .alert {
  flex: 1;
  color: inherit;
  text-align: left;
  overflow-wrap: anywhere;
}

#notification-tray strong {
  display: block;
}
