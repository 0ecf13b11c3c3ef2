import { Plus, Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';
import type { MailView, PhoneView } from '../../view';
import { Button, Section } from '../controls';
import { addPhone, openOnPhone } from '../store';
import { timeOfDay } from '../time';

/** The link's path alone, since the house may be open under another name for this machine than the mail gives. */
function appLinkIn(text: string): string | undefined {
  return /^https?:\/\/[^/\s]+(\/app\/\S+)$/m.exec(text)?.[1];
}

async function openOnNewPhone(link: string): Promise<void> {
  const id = await addPhone();
  if (id) openOnPhone(id, link);
}

function Letter({
  letter,
  phones,
  newest,
}: {
  letter: MailView;
  phones: PhoneView[];
  newest: boolean;
}): ReactElement {
  const link = appLinkIn(letter.text);
  return (
    <details className="letter" name="mail" open={newest}>
      <summary>
        <strong>{letter.subject}</strong>
        <time className="mono soft">{timeOfDay.format(letter.at)}</time>
        <span className="soft">To {letter.to}</span>
      </summary>
      <p className="letter-text">{letter.text}</p>
      {link && (
        <div className="row" role="group" aria-label="Open the link on">
          <span className="soft">Open on</span>
          {phones.map(({ id, name }) => (
            <Button key={id} icon={Smartphone} onClick={() => openOnPhone(id, link)}>
              {name}
            </Button>
          ))}
          <Button icon={Plus} onClick={() => void openOnNewPhone(link)}>
            New phone
          </Button>
        </div>
      )}
    </details>
  );
}

export function Mail({ mail, phones }: { mail: MailView[]; phones: PhoneView[] }): ReactElement {
  return (
    <Section title="Mail">
      <div className="panel list">
        {mail.length === 0 && (
          <p className="empty">Invites and other mail arrive here, whoever they are for.</p>
        )}
        {mail.map((letter, index) => (
          <Letter key={letter.id} letter={letter} phones={phones} newest={index === 0} />
        ))}
      </div>
    </Section>
  );
}
