async def update_membership(actor, member, **changes):
    return await actor.patch(f"/memberships/{member.membership_id}", json=changes)


async def end_membership(actor, member):
    return await actor.delete(f"/memberships/{member.membership_id}")
