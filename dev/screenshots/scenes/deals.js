async function linkToComparison({ api }) {
  const { items } = await api.get('/requests', { stage: 'active' });
  return `ortak://requests/${items.find(request => request.progress.offerCount > 2).id}/comparison`;
}

export default [
  { name: 'comparison', member: 'aigerim@example.com', link: linkToComparison, height: 1150 },
];
