body {
  margin: 0;
  background: #f8fafc;
  color: #0f172a;
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
header,
li,
.contact {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.contact {
  flex-wrap: wrap;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: 1.2rem;
}
h2,
small {
  color: #64748b;
  font-size: 0.85rem;
}
a {
  flex: none;
  padding: 11px 16px;
  border: 1px solid #a7f3d0;
  border-radius: 24px;
  background: #ecfdf5;
  color: #047857;
  font-weight: bold;
  text-align: center;
  text-decoration: none;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid #e2e8f0;
  border-radius: 24px;
  background: #fff;
}
li {
  padding: 8px 0;
  border-bottom: 1px solid #f1f5f9;
}
li bdi {
  display: inline-block;
}
li > b {
  flex: none;
}
.balance bdi {
  font-size: 2.75rem;
  font-weight: bold;
  line-height: 1.2;
}
.credit {
  color: #047857;
}
.warning {
  padding: 12px;
  border-radius: 16px;
  background: #fef3c7;
  color: #92400e;
}
.terms {
  white-space: pre-line;
}
.amount {
  white-space: nowrap;
}
