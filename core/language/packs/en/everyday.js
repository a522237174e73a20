// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `a an the any some and n or nor but so if when whether as than then of to for from in into on at by with w/ w/o
    without no about abt bout like vs versus per plus & + it they them this that these those there be does do
    can could would will should is are has got you your u also too either both each every other another else
    same different all most only just even still ever never always often sometimes occasionally usually
    generally general really actually definitely totally probably maybe exactly right true sure much many more
    less lot lots little bit few enough amount quantity portion serving moderation occasional once twice daily
    now today tomorrow later weekend night bed before during while again next histamine histamin histamines
    intolerance intolerant mcas hit dao sighi list liberator liberate release releaser blocker amine content
    level contain rated rate count consider considered classed know think say mean check explain need want
    matter difference compare compared deal info kind type sort variety people someone person fresh freshly
    frozen raw cooked boiled grilled roasted baked fried steamed toasted peeled ripe unripe organic homemade
    plain decaf store_bought shop_bought air_fryer slow|pressure_cooker oven microwave cup glass slice piece
    small_amount|portion|piece|glass tiny_bit home work office school party wedding birthday christmas holiday
    trip travel travelling traveling flight picnic bbq barbecue shop store supermarket cafe lunchbox easy simple
    cheap tasty nice craving fancy sweeten season flavour thicken how_long how_often
    pregnant pregnancy breastfeeding made moderate together because since been being was were their theirs thats
    theres here yours who whose where ones such own quite rather pretty fairly somewhat slightly mostly mainly
    largely basically technically typically normally regularly rarely seldom frequently already yet anymore
    anyway anyways though although however otherwise unless until till except against between among around
    through via within including include regarding concerning according based especially particularly
    specifically possibly possible perhaps apparently supposedly supposed honestly seriously literally
    absolutely completely entirely strictly strict simply ideally preferably hopefully kinda sorta tho bc cuz
    coz ur ya idk ie eg etc neither none nothing everyone anyone anybody others certain particular specific
    various several common usual typical basic main top first second third last final least fewer plenty loads
    tons tiny teeny wee half whole full limit max maximum minimum average roughly approx worth sometime soon
    earlier weekly monthly nightly everyday afternoon bedtime midnight noon summer winter spring autumn easter
    thanksgiving halloween vacation festival cinema movie gym hike hiking camping road car train plane airport
    hotel airbnb canteen cafeteria buffet bar pub bakery butcher market deli grocery groceries aisle shelf
    counter kitchen cupboard pantry garden house place town date_night guest guests crowd family friends potluck
    celebration occasion gift budget aldi lidl tesco asda sainsburys costco walmart starbucks mcdonalds subway
    online label package packaging packaged processed additive preservative artificial natural conventional fake
    real proper regular quality cheaper expensive delicious yummy lovely filling comfort comforting healthier
    nutritious nutrition nutrient protein fibre fiber calorie calcium iron source sweetener flavor flavoured
    flavored taste tasting texture crunchy crispy creamy savoury savory bland boring exciting interesting decent
    suitable appropriate reasonable sensible wise smart advisable ideal perfect preferable preferred popular
    similar comparable equivalent conflicting confusing contradictory unclear myth fact truth answer advice tip
    hint opinion view guess rule guide guideline chart app website site internet article book blog score
    category group ranking rank scale details information example comparison italian french greek mexican indian
    chinese japanese thai asian korean vietnamese turkish spanish mediterranean american keto paleo fodmap
    gluten lactose pan pot wok grill stove blender toaster thermos jar tin bottle box bag bowl plate spoon
    handful splash batch method way process preparation prepared ready_made overnight advance ahead scratch
    minute easier easiest quickest simplest effort lazy low_effort quick_and_easy quick_to safe_bet bet no_no
    fit belong apply depend change vary differ increase reduce lower_the remove destroy affect build_up
    builds_up develop produce come_from comes_in hold keep stay stays sound seem heard said read listed known
    named called labelled sold used served mixed added stored kept opened soaked sprouted washed rinsed picked
    caught grown bought for_someone|somebody|anyone going_to_a|an going_out go_with|in|on goes_in|on use_up
    cut_down|back pick_up warm|heat_up rule_out watch|look_out look_for ask_for get_a|an|some|the made_out_of
    out_of_the`,
  doing: `want wanna need like love prefer fancy miss crave enjoy think thought wonder wondered guess assume suppose heard
    read know understand forget forgot remember hope plan planning find found bought get_a|an|some swap switch
    skip ditch limit include keep store freeze thaw defrost reheat boil fry roast grill steam soak peel rinse
    blend mix marinate prepare prep sprinkle spread_on combine pair ask told`,
};
