export default {
  order: 'Order',
  orders: { need: 'Needs attention', distance: 'Nearest' },
  onMap: 'Show only these on the map',
  name: {
    action: 'Name this favourite',
    title: 'Name the favourite',
    label: 'Your name for it',
    example: 'Work',
    hint: 'Only you see it. Leave it empty to show the address.',
    discardQuestion: 'Leave without saving the name?',
    discard: 'Leave',
  },
  lost: {
    hidden:
      'This spot is hidden while a moderator looks at it. If it is restored, it comes back here.',
    deleted: 'This spot has been deleted from the map.',
  },
  news: {
    title: 'What changed',
    dot: 'Something has changed in your spots',
    more: 'Show more ({{rest}})',
    clear: 'Mark as read',
    show: 'Show',
    disputeNotice: 'A spot that you saved or added has been disputed',
    changeNotice: 'A spot that you saved or added has changed',
    kinds: {
      disputed: 'Newly disputed',
      hidden: 'Hidden: under review',
      deleted: 'Deleted from the map',
      hoursChanged: 'Hours changed',
      moved: 'Moved',
      freeAgain: 'Free again',
      restored: 'Back on the map',
      commented: 'New comment',
    },
  },
};
