import {getLocalUrl, PORTS} from '../ports';
import {TEST_LOGINS} from '../testLogins';

export function TestLogins() {
  return (
    <>
      <h2>Test logins</h2>
      <dl>
        {TEST_LOGINS.map(({email, description}) => (
          <div key={email}>
            <dt>
              <code>{email}</code>
            </dt>
            <dd>{description}</dd>
          </div>
        ))}
      </dl>
      <a href={getLocalUrl(PORTS.mail)} target="inbox">
        Read the sign-in code in the inbox
      </a>
    </>
  );
}
