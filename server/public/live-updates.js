/* global AbortController, DOMParser, Node, document, fetch, location, setTimeout */

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 8000;
const CONNECTION_LOST_MESSAGE = 'No connection. This page may be out of date. Still trying…';

const connectionStatus = document.getElementById('connection-status');
const announcement = document.getElementById('announcement');

function getNodeKey(node) {
  return `${node.nodeName}#${node.id}`;
}

function listChildren(parent) {
  return [...parent.childNodes].filter(
    node => node.nodeType === Node.ELEMENT_NODE || node.textContent.trim() !== '',
  );
}

/** Assigning the same text again would make a screen reader repeat a live region. */
function setText(node, text) {
  if (node.textContent !== text) {
    node.textContent = text;
  }
}

function patchAttributes(element, nextElement) {
  for (const name of element.getAttributeNames()) {
    if (!nextElement.hasAttribute(name)) {
      element.removeAttribute(name);
    }
  }
  for (const { name, value } of nextElement.attributes) {
    if (element.getAttribute(name) !== value) {
      element.setAttribute(name, value);
    }
  }
}

function patchChildren(parent, nextParent) {
  const nextChildren = listChildren(nextParent);
  const nextKeys = nextChildren.map(getNodeKey);
  listChildren(parent)
    .filter(child => !nextKeys.includes(getNodeKey(child)))
    .forEach(child => child.remove());

  const unmatchedChildren = listChildren(parent);
  for (const nextChild of nextChildren) {
    const [child = null] = unmatchedChildren;
    if (child !== null && getNodeKey(child) === getNodeKey(nextChild)) {
      patchNode(unmatchedChildren.shift(), nextChild);
    } else {
      nextChild.classList?.add('inserted');
      parent.insertBefore(nextChild, child);
    }
  }
  unmatchedChildren.forEach(child => child.remove());
}

/** Updates `node` in place, which keeps the focus and a screen reader's position. */
function patchNode(node, nextNode) {
  if (node.nodeType === Node.ELEMENT_NODE) {
    patchAttributes(node, nextNode);
    patchChildren(node, nextNode);
  } else {
    setText(node, nextNode.textContent);
  }
}

/** Returns null if the server is unreachable or failing, or if a proxy answers in its place. */
async function fetchDocument() {
  // `AbortSignal.timeout` is missing before iOS 16, and a contact can have any phone.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(location.href, { signal: controller.signal });
    const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
    return response.status < 500 && nextDocument.getElementById('page') ? nextDocument : null;
  } catch {
    return null;
  }
}

function applyDocument(nextDocument) {
  if (document.title !== nextDocument.title) {
    document.title = nextDocument.title;
    setText(announcement, nextDocument.querySelector('h1').textContent);
  }
  patchNode(document.getElementById('page'), nextDocument.getElementById('page'));
}

async function pollPage() {
  if (document.hidden) {
    document.addEventListener('visibilitychange', pollPage, { once: true });
    return;
  }
  const nextDocument = await fetchDocument();
  setText(connectionStatus, nextDocument === null ? CONNECTION_LOST_MESSAGE : '');
  if (nextDocument !== null) {
    applyDocument(nextDocument);
  }
  // The server leaves this script out of a page that can no longer change.
  if (nextDocument === null || nextDocument.scripts.length > 0) {
    setTimeout(pollPage, POLL_INTERVAL_MS);
  }
}

setTimeout(pollPage, POLL_INTERVAL_MS);
