import {renderHtmlPage} from '../core/htmlPage';
import type {GetHandler} from '../core/httpEndpoint';
import {createReader} from '../core/store';
import {readVenueSettings} from '../core/venue';

export const renderPrivacyPage: GetHandler = async ({db}) => {
  const {name, address, contactEmail} = await readVenueSettings(
    createReader(db),
  );
  const deletionContact = contactEmail
    ? `email ${contactEmail} from your account’s address`
    : 'ask our staff';

  return renderHtmlPage('Privacy', [
    {
      paragraph: `Houselights is the app of ${name}. You can browse shows, read the menu and use the photo booth without an account. The app has no adverts and no tracking.`,
    },
    {heading: 'What we keep'},
    {
      paragraph:
        'With an account: your email, display name, points, the purchase amounts and perks behind them, the artists you follow, the people you block, your posts and reports, and your notification choices. If you turn notifications on, we also keep an identifier for your phone.',
    },
    {heading: 'Who sees it'},
    {
      paragraph:
        'Anyone can see your Wall posts and the display name on them. Staff see your display name, tier and points activity; the app never shows them your email. Google Firebase stores this data for us, and our mail, notification and photo providers handle only what they deliver. We don’t sell it.',
    },
    {heading: 'Your camera and photos'},
    {
      paragraph:
        'Booth photos stay on your phone unless you share or post them. Location data is removed from a photo before it is posted. On Android, the staff scanner reads codes on the phone with Google’s ML Kit, which may send Google usage statistics.',
    },
    {heading: 'Deleting your account'},
    {
      paragraph: `In the app, open Me, then Settings, then Delete account. Without the app, ${deletionContact} and we will delete it for you.`,
    },
    {
      paragraph:
        'Your sign-in, profile, posts, photos and notification registrations are removed at once. Point transactions and reports stay in our records without your name or id.',
    },
    {heading: 'Contact'},
    {paragraph: [name, address, contactEmail].filter(Boolean).join(', ')},
  ]);
};
