const fs = require('node:fs');
const path = require('node:path');

const { simpleParser } = require('mailparser');

const { waitUntil } = require('./processes');

const readMailPaths = new Set();

function findUnreadMailPath(recipient) {
  const directory = path.join(process.env.TEST_MAIL_DIRECTORY, 'new');
  const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  return fileNames
    .map((fileName) => path.join(directory, fileName))
    .filter((mailPath) => !readMailPaths.has(mailPath))
    .find((mailPath) => fs.readFileSync(mailPath, 'utf8').includes(`To: ${recipient}`));
}

/** Waits for the test backend's next mail to `recipient`, and returns the link in it. */
async function waitForMailLink(recipient) {
  const mailPath = await waitUntil(`a mail to ${recipient}`, () => findUnreadMailPath(recipient));
  readMailPaths.add(mailPath);
  const mail = await simpleParser(fs.readFileSync(mailPath));
  return /http\S+/.exec(mail.text)[0];
}

module.exports = { waitForMailLink };
