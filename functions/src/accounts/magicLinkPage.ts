import {MAGIC_LINK_MINUTES} from '../../../domain/accounts/schemas';
import {MAGIC_LINK_PATH} from '../../../domain/links';
import {isValidId} from '../../../domain/schemas';
import {renderHtmlPage} from '../core/htmlPage';
import type {GetHandler} from '../core/httpEndpoint';
import {createReader} from '../core/store';
import {readVenueSettings} from '../core/venue';

/** Never reads or consumes the link, because mail scanners fetch this page. */
export const renderMagicLinkPage: GetHandler = async (
  {db, appLinks},
  {token},
) => {
  if (!isValidId(token)) {
    return renderHtmlPage(
      'This link is incomplete',
      [{paragraph: 'Open Houselights and ask for a new sign-in link.'}],
      400,
    );
  }
  const venue = await readVenueSettings(createReader(db));
  return renderHtmlPage(`Sign in to ${venue.name}`, [
    {paragraph: 'Tap the button on the phone that has the Houselights app.'},
    ...appLinks.map(({label, prefix}) => ({
      linkText: label,
      url: `${prefix}${MAGIC_LINK_PATH}?token=${token}`,
    })),
    {paragraph: `The link works once, for ${MAGIC_LINK_MINUTES} minutes.`},
  ]);
};
