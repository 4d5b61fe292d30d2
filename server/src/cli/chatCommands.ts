import type { Message } from '@miplan/domain/records';
import type { Command } from 'commander';
import { timeLabel } from './dates';
import { nameOf, PATIENT_HELP, pickPatient, type Picked } from './pickPatient';
import { saveFiles } from './saveFiles';
import { counted, indented, print, quoted, report, warn } from './terminal';

interface Page {
  messages: Message[];
  more: boolean;
}

interface ReadOptions {
  all?: boolean;
  keepUnread?: boolean;
  out?: string;
  json?: boolean;
}

const isUnread = ({ senderRole, readAt }: Message) => senderRole === 'patient' && !readAt;

/** The latest page, and older ones until no unread message is left behind. */
async function readThread({ api, path }: Picked, all = false): Promise<Page> {
  const pages = [await api.call<Page>('GET', `${path}/messages`)];
  for (let [page] = pages; page?.more && (all || page.messages.some(isUnread)); page = pages.at(-1)) {
    pages.push(await api.call<Page>('GET', `${path}/messages?before=${page.messages[0]?.seq}`));
  }
  pages.reverse();
  return { messages: pages.flatMap(({ messages }) => messages), more: pages[0]!.more };
}

function messageLines(message: Message): string[] {
  const { seq, senderRole, sentAt, readAt, text, imagePath } = message;
  const sender =
    senderRole === 'patient' ? `Patient${isUnread(message) ? ' (new)' : ''}` : `You${readAt ? ' (read)' : ''}`;
  return [
    `#${seq}  ${timeLabel(sentAt)}  ${sender}`,
    ...indented([...(imagePath ? ['[picture]'] : []), ...quoted(text)]),
  ];
}

async function read(patient: string, options: ReadOptions) {
  const picked = await pickPatient(patient);
  const { messages, more } = await readThread(picked, options.all);
  report(messages, options, () => [
    ...(more ? ['Add --all for earlier messages.'] : []),
    ...(!options.out && messages.some(({ imagePath }) => imagePath)
      ? ['Add --out <folder> to save the pictures.']
      : []),
    ...(messages.length ? messages.flatMap(messageLines) : ['No messages yet.']),
  ]);
  if (options.out) {
    const pictures = messages.flatMap(({ seq, imagePath }) =>
      imagePath ? { label: `chat-${seq}`, filePath: imagePath } : [],
    );
    const saved = await saveFiles(picked.api, pictures, options.out);
    warn([`Saved ${counted(saved.length, 'picture')} in ${options.out}`]);
  }
  if (!options.keepUnread && messages.some(isUnread)) {
    await picked.api.call('POST', `${picked.path}/messages/read`, { upTo: messages.at(-1)?.seq });
  }
}

async function reply(patient: string, words: string[]) {
  const { api, link, path } = await pickPatient(patient);
  await api.call('POST', `${path}/messages`, { text: words.join(' ') });
  print([`Sent to ${nameOf(link)}.`]);
}

export function addChatCommands(program: Command) {
  const chat = program.command('chat').description('read or reply to a patient');

  chat
    .command('read')
    .description('print the latest messages and mark them as read')
    .argument('<patient>', PATIENT_HELP)
    .option('--all', 'the whole conversation')
    .option('--keep-unread', 'do not mark them as read')
    .option('--out <folder>', 'save their pictures here')
    .option('--json', 'print JSON')
    .action(read);

  chat
    .command('reply')
    .description('send a message')
    .argument('<patient>', PATIENT_HELP)
    .argument('<text...>')
    .action(reply);
}
