import { GRACE_DAYS } from '../../deletion/index.js';
import { PLAN_LIMITS } from '../../plans/index.js';

const { vehicle, album, photo } = PLAN_LIMITS.free;

// A section is its heading, then its paragraphs.
export default {
  updated: 'Last changed on 7 January 2027.',
  contact: {
    heading: 'Who we are, and complaints',
    operator: 'This Pahiya service is run by {{name}}.',
    grievance: 'For a complaint, an appeal or a question about your data: {{contact}}',
    offline: 'Our name and grievance contact show here once you are online.',
    reporting: 'You can report any post, comment or person from its menu in the app.',
  },
  terms: {
    title: 'Terms of use',
    summary: 'Your records are yours. Drive safely, be decent to others, and check anything that matters.',
    sections: [
      [
        'Your account',
        'You must be 18 or over. Anyone who can read your email or SMS can sign in as you, so never share a code.',
      ],
      [
        'On the road',
        'Do not handle your phone while driving. Look up only the number plates of vehicles that you own or look after.',
        'Distances, mileage, fuel prices and costs are estimates, and a reminder can be late or missed. Keeping your papers and vehicle in order stays up to you.',
      ],
      [
        'What you post',
        'You own what you add. You let us store it, and show others what you choose to share. Share only what you have the right to.',
        "Post no abuse, threats, hate, sexual content, spam, scams or dangerous stunts, nobody else's private details, and nothing unlawful. Do not pretend to be someone else.",
        'Moderators can hide or remove what breaks these rules, and a post that several people report is hidden until it is reviewed. We can suspend an account: it can still read and use its garage, but not post or show photos.',
      ],
      [
        'Mods and sellers',
        "We sell no parts. Buy opens the seller's own site, and the deal is between you and them. Some changes to a vehicle are barred or need the RTO's approval, so check first.",
      ],
      [
        'Free and Premium',
        `The free plan holds ${vehicle} vehicles, ${album} albums and ${photo} photos. Premium raises these limits and adds data export. One purchase serves one account. The store that you paid handles renewals, cancelling and refunds.`,
        'When Premium ends, nothing is deleted or locked. You just cannot add more past the free limits, or export.',
      ],
      [
        'What we can promise',
        'We work to keep Pahiya running and your records safe, but cannot promise that it will never fail. You can delete your account at any time. Indian law applies, and nothing here takes away your rights under it.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    summary: 'Your data is never sold. Pahiya has no adverts and no trackers, and your garage starts private.',
    sections: [
      [
        'What we keep',
        'Your email, mobile number or both, to sign you in. Your name and handle, for your profile. Your city and state, for fuel prices. If you buy Premium, the id and end date of the purchase, but no card or UPI details.',
        'What you add: vehicles, trips and their routes, places, service, reminders, expenses, photos, your wishlist, and what you do in the community. Your garage is kept on your phone and backed up on our server.',
      ],
      [
        'What others see',
        'People who are signed in see your profile, posts, comments, follows and communities, the photos that you choose to share, and the vehicles that you make public, with their build logs. They never see your number plate, email, mobile number, odometer or spending, unless you put them in a post or a photo yourself.',
        'If you make a public link to a post, anyone who has the link sees that post, with your name and handle, until you withdraw it.',
        'A shared trip hides the area around its start, its end and every long stop. Photos are stored without the location that a camera writes into them.',
        'Moderators see what is reported. Our staff can also see your account, with its email or number partly hidden.',
      ],
      [
        'Your papers, and reminders by email',
        'If you share a vehicle, its owner and members see your name, what you log for it, tolls and notes included, and when and how far you drove it, but not your routes, photos or earnings. What you logged stays with the vehicle if you leave. If you delete your account, it stays without your name, notes or times of day.',
        'Copies of your papers and driving licence are kept on our server and on every phone that you sign in on. The community and our staff cannot see them in Pahiya. People whom you invite to a vehicle see its papers, but never your licence. A copy that you download or open in another app stays there when you sign out.',
        'If you turn on reminders by email, our mail provider gets your address, the model of your vehicle and what is due, but no copies. Every such mail has a link that stops them.',
      ],
      [
        "Your phone's permissions",
        'Location is used only for a trip that you start, the camera and photo library only for photos that you add, and notifications only for reminders and a trip in progress. Refusing one turns off just that feature.',
        'When you save a place, your position goes to our server, and no one else, to suggest what is nearby.',
      ],
      [
        'When data leaves us',
        'Our mail or SMS provider gets your address or number, to deliver a code. A registration provider gets a number plate when you tap Look up; of its reply we keep the details of the vehicle, never those of its owner. In the phone app, Google draws the map and so learns which area you are viewing.',
        'Our hosting providers store data for us. We give it to authorities only when the law requires.',
      ],
      [
        'Logs and cookies',
        'Our logs hold no codes, addresses, plates or locations. To stop abuse we count sign-in tries against a scrambled form of your address and IP address, for about a day. In a browser, one cookie keeps you signed in.',
      ],
      [
        'Changing and deleting your data',
        'You can edit or delete any record in the app. With Premium you can export everything.',
        `You can delete your account in Settings, or from the Delete account page of our website. You are signed out everywhere, and your profile, posts and comments vanish at once. Sign in within ${GRACE_DAYS} days to cancel. After that we erase your records and photos from our server for good, and keep only the account’s random id, so that your other phones and our backups know it is gone. A community that you made passes to one of its members, and reports that you made stay without your name.`,
        'Signing out clears your data from that phone. On any other phone, remove the app or clear its data.',
      ],
    ],
  },
};
