// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `a an the any some and n or nor but so if when whether as than then of to for from in into on at by with
    without no about abt bout like vs versus per plus & + it they them this that these those there be does do can
    could would will should is are has got you your u also too either both each every other another else same
    different all most only just even still ever never always often sometimes occasionally usually generally
    general really actually definitely totally probably maybe exactly right true sure much many more less lot lots
    little bit few enough amount quantity portion serving moderation occasional once twice daily now today
    tomorrow later weekend night bed before during while again next histamine histamin histamines intolerance
    intolerant mcas hit dao sighi list liberator liberate release releaser blocker amine content level contain
    rated rate count consider considered classed know think say mean check explain need want matter difference
    compare compared deal info kind type sort variety people someone person fresh freshly frozen raw cooked boiled
    grilled roasted baked fried steamed toasted peeled ripe unripe organic homemade plain decaf store_bought
    shop_bought air_fryer slow|pressure_cooker oven microwave cup glass slice piece
    small_amount|portion|piece|glass tiny_bit home work office school party wedding birthday christmas holiday
    trip travel travelling traveling flight picnic bbq barbecue shop store supermarket cafe lunchbox easy simple
    cheap tasty nice craving fancy sweeten season flavour thicken how_long how_often pregnant pregnancy
    breastfeeding made moderate together because since been being was were their theirs thats theres here yours
    who whose where ones such own quite rather pretty fairly somewhat slightly mostly mainly largely basically
    technically typically normally regularly rarely seldom frequently already yet anymore anyway anyways though
    although however otherwise unless until till except against between among around through via within including
    include regarding concerning according based especially particularly specifically possibly possible perhaps
    apparently supposedly supposed honestly seriously literally absolutely completely entirely strictly strict
    simply ideally preferably hopefully kinda sorta tho bc cuz coz ur ya idk ie eg etc neither none everyone
    anyone anybody others certain particular specific various several common usual typical basic main top first
    second third final least fewer plenty loads tons tiny teeny wee half whole full limit max maximum minimum
    average roughly approx worth sometime soon earlier weekly monthly nightly everyday afternoon bedtime midnight
    noon summer winter spring autumn easter thanksgiving halloween vacation festival cinema movie gym hike hiking
    camping road car train plane airport hotel airbnb canteen cafeteria buffet bar pub bakery butcher market deli
    grocery groceries aisle shelf counter kitchen cupboard pantry garden house place town date_night guest guests
    crowd family friends potluck celebration occasion gift budget aldi lidl tesco asda sainsburys costco walmart
    starbucks mcdonalds subway online label package packaging packaged processed additive preservative artificial
    natural conventional fake real proper regular quality cheaper expensive delicious yummy lovely filling comfort
    comforting healthier nutritious nutrition nutrient protein fibre fiber calorie calcium iron source sweetener
    flavor flavoured flavored taste tasting texture crunchy crispy creamy savoury savory bland boring exciting
    interesting decent suitable appropriate reasonable sensible wise smart advisable ideal perfect preferable
    preferred popular similar comparable equivalent conflicting confusing contradictory unclear myth fact truth
    answer advice tip hint opinion view guess rule guide guideline chart app website site internet article book
    blog score category group ranking rank scale details information example comparison italian french greek
    mexican indian chinese japanese thai asian korean vietnamese turkish spanish mediterranean american keto paleo
    fodmap gluten lactose pan pot wok grill stove blender toaster thermos jar tin bottle box bag bowl plate spoon
    handful splash batch method way process preparation prepared ready_made overnight advance ahead scratch minute
    easier easiest quickest simplest effort lazy low_effort quick_and_easy quick_to safe_bet bet no_no fit belong
    apply depend change vary differ increase reduce lower_the remove destroy affect build_up builds_up develop
    produce come_from comes_in hold keep stay stays sound seem heard said read listed known named called labelled
    sold used served mixed added stored kept opened soaked sprouted washed rinsed picked caught grown bought
    for_someone|somebody|anyone going_to_a|an going_out go_with|in|on goes_in|on use_up cut_down|back pick_up
    warm|heat_up rule_out watch|look_out look_for ask_for get_a|an|some|the made_out_of out_of_the straight_away
    right_away immediately directly beforehand afterwards meanwhile currently recently lately nowadays forever
    permanently temporarily for_good in_a_row on_its_own by_itself on_the_go on_the_side these_days at_the_moment
    atm rn now_and_then|again once_in_a_while out_of_interest|curiosity out_of_ideas by_the_way as_well such_as
    kind_of sort_of a_no a_yes no_way off_the_table|menu|list on_the_table altogether overall equally equal nearly
    almost merely purely personally presumably obviously clearly certainly surely truly naturally commonly widely
    highly relatively reasonably necessarily automatically separately properly necessary essential important
    useful helpful handy convenient portable available affordable practical realistic reliable likely unlikely
    allowed_to meant gentle gentler mild milder light lighter hearty warming refreshing cosy cozy festive special
    fun new old older younger fresher leftover spare extra additional remaining following previous original
    traditional modern local foreign commercial pasteurised pasteurized unpasteurised uht sugar_free sugarfree
    unsweetened wholegrain wholewheat instant takeaway microwaveable prepackaged prepacked precooked premade
    readymade vacuum sealed chilled refrigerated fermented aged cultured distilled brewed journey commute drive
    road_trip beach park lake mountain run_club workout match game concert theatre conference meeting shift class
    college uni university campus desk break coffee_break lunch_break teatime midweek weekday weeknight tonights
    tomorrows todays anniversary funeral reunion gathering event function do_at brunch cookout roast_dinner feast
    banquet takeout delivery drive_thru diner bistro pizzeria steakhouse chippy truck stall stand_in vending
    machine farm farmer fishmonger greengrocer allotment freezer section range selection line_up mixed_things
    mixed_messages mixed_opinions lists sources research study evidence science forum reddit facebook instagram
    tiktok youtube google podcast dietitian dietician nutritionist chef cookbook cooker instant_pot crockpot
    skillet tray container tupperware flask mug carton packet sachet scoop sprinkle pinch touch trace bite nibble
    sip mouthful plateful base basis staple basics essentials combo combination mixture mix pairing accompaniment
    garnish marinade glaze batter dough crust coating binder thickener flavouring colouring condiment starter
    appetiser mains course pudding afters nibbles sweetness acidity tang kick umami creaminess starch carb fat
    fats acid acidic caffeine sulphite sulfite nitrate nightshade legume leaves stalks seeds peel rind pulp flesh
    juice_of powder dried extract concentrate puree form format size weight gram ounce frequency rotation routine
    habit plan planner schedule phase stage start beginning beginner newbie levels load bucket threshold tolerance
    risk benefit point case story situation status position take_on consensus bottom_line summary overview rundown
    word name term sense result impact exception restriction limitation requirement preference favourite favorite
    go_to must_have try_out give_a_go worth_it worth_a folks sufferers sensitive sensitivity condition us_with
    ideas_for yum yuck meh nah nope yup okey dokey thanks_in_advance count_as counts fall_under falls_under
    compare_to stack_up work_as|for|in|with|instead works_as|for|in|with|instead tend supposed_to containing
    provide offer lack require allow permit suggest mention show appear_on exist sell sells stock raise_the add_up
    improve help_with_the cause_for cows goats sheeps tv telly sit_on_the_list salty sugary alone definite
    be_worried|concerned_about worry_about remind_me out_and_about inspo completely|totally_out
    anything|something_quick might may must shall whatever whichever whenever wherever itself themselves year item
    price cost review link linked related associated potential experience interest sample addition introduction
    chance guarantee solid correct valid eligible approved accepted optional primary major minor multiple
    individual independent separate extensive excellent fantastic amazing awesome brilliant super beautiful
    gorgeous happy_to glad keen tempted tempting curious strange_question random general_rule plant animal sea
    ocean country region british german english european african caribbean polish romanian social club
    office_party village street corner station shop_brand own_brand dining table kitchen_table oven_ready ready
    recent they_re you_re you_d you_ll it_d it_ll that_d that_ll there_re ones_to let_me_know lets tell_me come_on
    comes_to come_with comes_with histamine_down|up level|levels_down|up is|are_that|it|they|those_out
    out_too|then|completely|altogether|for_me out_of_the_question|bounds in_laws parents grandparents granny
    grandad nan nana aunt uncle cousin neighbour neighbor colleague coworker flatmate roommate boss mate mums moms
    dads nans grans friends_house someones everybody nobody as_long_as so_long_as provided providing assuming
    given_that despite whereas besides beyond above below under over_the across along alongside inside outside
    onto upon towards near afterall indeed instead_then surprisingly unfortunately sadly luckily annoyingly
    ultimately essentially effectively officially originally previously eventually finally initially gradually
    sparingly liberally freely happily daily_basis longer longest shorter soonest okay_then alright_then no_good
    any_good much_of a_go go_ahead green_light thumbs_up fair_game no_nos culprit offender villain ok_ish ish rec
    recs veggies sarnie takeaways nom grub nosh cuppa bevvy booze tipple nightcap mocktail soft_drink
    my_options|choices|best_bet myself in_one_go|sitting running|run|ran_out_of set|sets_me_off going_to_be|set
    agree|agrees_with_me keep_seeing|hearing|reading i_don_t_know_what|which|if|whether no_idea|clue_what
    am_i_right|correct|better i_haven_t_had|tried|eaten i_ve_never_had|tried watching_tv|telly|a looking_for|at|to
    side version last_in|for|longer|week|month same_boat|camp|league|family|story|goes ballpark borderline iffy
    dodgy naughty cheeky guilty sneaky nip whip bottom_of|end top_of on_offer|sale
    in_season|stock|general|theory|practice|bulk from_scratch home_grown homegrown garden_grown batch_cook|cooking
    one_pot tray_bake whats_left first_thing last_thing late early later_on tmrw tomoz 2day b4 wiv wth wot whts
    gud okie kk me_again with_me how_big|large|small|old|fresh|ripe boat ship cn_i shud wud cud
    i_d_kill|murder|die_for i_could_murder where_do|does fall_on|in|into land_on complete total absolute
    my_best|safest getting_a|some slow_cook|cooking|cooked|roast|roasted minced mashed scrambled poached grated
    sliced chopped pureed ground blended stewed braised handbag backpack rucksack purse pocket drawer glovebox
    doing_a|the|my_food|big|weekly|shop|shopping should|can|could|shall|do_i_get hve one_more|last_thing|question
    we_re|are_getting|doing|going|off|at|hosting|planning|ordering good|bad_for_the|your_gut gut_health digestion`,
  doing: `want wanna need like love prefer fancy miss crave enjoy think thought wonder wondered guess assume
    suppose heard read know understand forget forgot remember hope plan planning find found bought get_a|an|some
    swap switch skip ditch limit include keep store freeze thaw defrost reheat boil fry roast grill steam soak
    peel rinse blend mix marinate prepare prep sprinkle spread_on combine pair ask told prepping take seen reading
    search searching shop shopping host hosting invite invited visit visiting attend join serve share split stick
    stick_to start introduce give_up quit drop_the cut chop slice grate mash whisk stir toss toast simmer poach
    saute braise microwave heat warm cool brew juice sweeten season top dip pour throw_in chuck pop_in sub
    substitute replace rotate alternate treat indulge risk manage afford decide consider confirm clarify learn
    bother stock_up grow pick harvest offered offer given gave_us made cooked baked ordered planned packed brought
    gimme going_to_eat|have|make|cook|try|bake gonna_eat|have|make|cook|try|bake munch throw_together stay staying
    believe expect reckon figure imagine notice_that discover realise realize read_up follow continue carry_on
    begin save rely live_on|off survive_on handle cope_with deal_with let allow create build put_together whip_up
    knock_up rustle_up fix sip nibble chew bring_back cut_back cut_out leave_out go_for opt settle stick_with
    adore dislike hate detest used_to supposed meant intend aim pickle smoke ferment cure can_it dry sprout age
    blanch sear char caramelise dilute used_to_love|eat|like|drink`,
};
